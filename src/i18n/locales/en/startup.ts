export const startup = {
  failureTitle: 'Keepist couldn’t start',
  failureMessage:
    'Your data couldn’t be opened, but nothing has been deleted. Try again, or restart your phone.',
  updateTitle: 'Keepist needs an update',
  renderFailureMessage:
    'This screen couldn’t be shown. Everything you saved is still on this phone.',
};
