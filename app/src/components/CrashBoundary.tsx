import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {Translation} from 'react-i18next';
import {Screen} from './Screen';
import {EmptyState} from './States';

interface Props extends PropsWithChildren {
  report: (error: unknown) => void;
  /** Whether there is a screen to go back to. */
  canGoBack: boolean;
}

/** Keeps one crashed screen from taking the app with it. */
export class CrashBoundary extends Component<Props, {crashed: boolean}> {
  override state = {crashed: false};

  static getDerivedStateFromError(): {crashed: boolean} {
    return {crashed: true};
  }

  override componentDidCatch(error: unknown): void {
    this.props.report(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Translation>
        {t => (
          <Screen title={t('appName')} root={!this.props.canGoBack}>
            <EmptyState
              icon={CircleAlert}
              tone="severe"
              title={t('crash.title')}
              message={t('crash.message')}
              action={{label: t('retry'), onPress: () => this.setState({crashed: false})}}
            />
          </Screen>
        )}
      </Translation>
    );
  }
}
