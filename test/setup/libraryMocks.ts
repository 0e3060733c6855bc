jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup also replaces FlashList with an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 400, height: 900 };
  const itemLayout = { x: 0, y: 0, width: 100, height: 100 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => itemLayout,
  };
});

// Metro bundles this entry point. The one that Jest resolves makes React warn about its JSX output.
jest.mock('react-native-draggable-flatlist', () =>
  jest.requireActual('react-native-draggable-flatlist/src'),
);

// The preset's mock never calls onShow, which the app takes for a presentation that iOS refused.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const PresetModal = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default;
  class Modal extends PresetModal {
    componentDidMount() {
      this.props.onShow?.();
    }
  }
  return { __esModule: true, default: Modal };
});

// Testing Library's role queries and matchers recognize only the iOS host component as a switch.
jest.mock('react-native/Libraries/Components/Switch/AndroidSwitchNativeComponent', () => {
  const { createElement } = jest.requireActual('react');
  return {
    __esModule: true,
    default: (props: { on: boolean }) => createElement('RCTSwitch', { ...props, value: props.on }),
    Commands: { setNativeValue: jest.fn() },
  };
});
