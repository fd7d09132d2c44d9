import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Screen, type ScreenLayoutProps } from './Screen';
import { TitleBar, type TitleBarProps } from './TitleBar';

type PushedScreenProps = Omit<ScreenLayoutProps, 'header'> &
  Omit<TitleBarProps, 'onClose'>;

/** A screen on the navigation stack, with a title bar that goes back. */
export function PushedScreen({
  title,
  isModal,
  action,
  ...layoutProps
}: PushedScreenProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen
      {...layoutProps}
      header={
        <TitleBar
          title={title}
          isModal={isModal}
          action={action}
          onClose={() => navigation.goBack()}
        />
      }
    />
  );
}
