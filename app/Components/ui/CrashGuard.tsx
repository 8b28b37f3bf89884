import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { messageOf } from '@Utils/text';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { layout } from './layout';
import { Screen } from './Screen';

/** Turns an error in drawing, or in opening the store, into a way back. */
export class CrashGuard extends Component<{ children: ReactNode }, { cause: string | null }> {
  override state = { cause: null };

  static getDerivedStateFromError = (error: unknown) => ({ cause: messageOf(error) });

  override componentDidCatch(): void {
    void BootSplash.hide();
  }

  override render() {
    const { cause } = this.state;
    if (cause === null) return this.props.children;
    return (
      <Screen>
        <View role="alert" style={layout.fill}>
          <EmptyState
            picture={<Icon name="warning-outline" size={56} tone="warning" />}
            title="Something went wrong"
            hint={`${cause}\nWhat you have saved is untouched.`}
          >
            <Button label="Back to Today" onPress={() => this.setState({ cause: null })} />
          </EmptyState>
        </View>
      </Screen>
    );
  }
}
