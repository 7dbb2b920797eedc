import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { StatusMessage } from './StatusMessage';

interface ErrorBoundaryProps {
  /** Runs before the recovery screen shows, and returns its message. */
  handleError: () => Promise<string>;
}

interface ErrorBoundaryState {
  hasError: boolean;
  message?: string;
}

export class ErrorBoundary extends Component<
  PropsWithChildren<ErrorBoundaryProps>,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true, message: undefined };
  }

  override async componentDidCatch(): Promise<void> {
    this.setState({ message: await this.props.handleError() });
  }

  override render(): ReactNode {
    const { hasError, message } = this.state;
    if (!hasError) {
      return this.props.children;
    }
    if (message === undefined) {
      return <StatusMessage title="Saving your work…" />;
    }
    return (
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <StatusMessage
            icon={TriangleAlert}
            title="Something went wrong"
            message={message}
            action={{
              label: 'Back to my ecomaps',
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        </ScrollView>
      </SafeAreaView>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
