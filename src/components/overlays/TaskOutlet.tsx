import { NavigationRouteContext, usePreventRemove } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { styled } from 'styled-components/native';

import { getTintColor } from '../../theme/colorFunctions';
import { spacing } from '../../theme/tokens';
import { DelayedFadeIn } from '../primitives/DelayedFadeIn';
import { ProgressPanel } from './ProgressPanel';
import { type ActiveTask, ActiveTaskContext } from './TaskProvider';

const BACKDROP_OPACITY = 0.8;

export function TaskOutlet() {
  const task = useContext(ActiveTaskContext);
  return task && <TaskOverlay task={task} />;
}

// Not a Modal: iOS could not present a share sheet until the Modal had finished closing.
function TaskOverlay({ task }: { task: ActiveTask }) {
  const { t } = useTranslation();
  const isInScreen = useContext(NavigationRouteContext) !== undefined;

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  // The outer view takes the touches, because iOS skips transparent views in hit testing.
  return (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      {isInScreen && <ScreenRemovalGuard />}
      <Backdrop>
        <ProgressPanel
          label={task.isCancelling ? t('common.cancelling') : task.label}
          progress={task.progress}
          action={
            task.cancel && {
              label: t('common.cancel'),
              isDisabled: task.isCancelling,
              onPress: task.cancel,
            }
          }
        />
      </Backdrop>
    </View>
  );
}

function ScreenRemovalGuard() {
  usePreventRemove(true, () => undefined);
  return null;
}

const Backdrop = styled(DelayedFadeIn)`
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: ${spacing.xxl}px;
  background-color: ${({ theme }) => getTintColor(theme.colors.background, BACKDROP_OPACITY)};
`;
