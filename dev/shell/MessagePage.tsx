import { AppIcon } from './AppIcon';

export function MessagePage({ title, message }: { title: string; message: string }) {
  return (
    <main className="message-page">
      <AppIcon size={72} />
      <h1>{title}</h1>
      <p>{message}</p>
      <button onClick={() => window.location.reload()}>Try again</button>
    </main>
  );
}
