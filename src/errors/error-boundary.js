import { Component } from 'react';

import { Button } from '@/components/button';
import { captureFault } from '@/errors/capture-fault';
import { FaultScreen } from '@/errors/fault-screen';
import { i18n } from '@/i18n';
import { ServicesContext } from '@/services/services-context';

export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    captureFault(this.context, error, 'render');
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }

    return (
      <FaultScreen message={i18n.t('crash.message')} title={i18n.t('crash.title')}>
        <Button icon="refresh" title={i18n.t('actions.retry')} onPress={() => this.setState({ hasFailed: false })} />
      </FaultScreen>
    );
  }
}
