import {Component, type ReactNode} from 'react';
import {Translation} from 'react-i18next';
import {EmptyState} from '../../Components/feedback/EmptyState';

interface Props {
  children: ReactNode;
}

/** A screen that throws takes down only itself. */
export class CrashBoundary extends Component<Props> {
  override state = {crashed: false};

  static getDerivedStateFromError(): {crashed: boolean} {
    return {crashed: true};
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Translation>
        {t => (
          <EmptyState
            icon="alert-circle-outline"
            title={t('shell.crash.title')}
            message={t('shell.crash.message')}
            action={{
              label: t('general.retry'),
              onPress: () => this.setState({crashed: false}),
            }}
          />
        )}
      </Translation>
    );
  }
}
