import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {Component} from 'react';
import {i18n} from '../i18n/i18n';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Turns an unexpected error into a way back in. The children then start afresh. */
export default class ErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen title={i18n.t('common.appName')}>
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}>
          <Button
            label={i18n.t('common.crash.back')}
            onPress={() => this.setState({hasFailed: false})}
          />
        </EmptyState>
      </Screen>
    );
  }
}
