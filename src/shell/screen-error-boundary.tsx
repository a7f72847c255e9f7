import { Component, type ReactNode } from 'react';

import { toAppError, type AppError } from '../core/errors';
import { ErrorScreen } from '../ui/screen/error-screen';
import { commonStrings } from '../ui/strings/common';
import { LanguageContext } from '../ui/strings/language-context';

interface ScreenErrorBoundaryProps {
  onBack?: () => void;
  children: ReactNode;
}

interface ScreenErrorBoundaryState {
  error: AppError | null;
}

/** Replaces a screen that failed to render with a message, so that it is never blank. */
export class ScreenErrorBoundary extends Component<ScreenErrorBoundaryProps, ScreenErrorBoundaryState> {
  override state: ScreenErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: unknown): ScreenErrorBoundaryState {
    return { error: toAppError(error) };
  }

  override render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <LanguageContext.Consumer>
        {(language) => (
          <ErrorScreen
            title={commonStrings[language].screenFailed}
            error={error}
            onBack={this.props.onBack}
            onRetry={() => this.setState({ error: null })}
          />
        )}
      </LanguageContext.Consumer>
    );
  }
}
