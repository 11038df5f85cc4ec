import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { AppContext } from '../src/hooks/useAppContext';
import { reportError } from '../src/services/crashReports';
import StatusScreen from './StatusScreen';

const CrashFallback = ({ onRestart }) => {
    const { t } = useTranslation();

    return (
        <StatusScreen
            icon="alert-circle-outline"
            color="warning"
            title={t('common.crash.title')}
            text={t('common.crash.text')}
            primaryAction={{ title: t('common.crash.action'), onPress: onRestart }}
        />
    );
};

class ErrorBoundary extends Component {
    static contextType = AppContext;

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    state = { hasError: false };

    componentDidCatch(error) {
        reportError(this.context, error);
    }

    render() {
        return this.state.hasError ? (
            <CrashFallback onRestart={() => this.setState({ hasError: false })} />
        ) : (
            this.props.children
        );
    }
}

export default ErrorBoundary;
