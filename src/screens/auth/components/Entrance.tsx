import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Stack, Text } from '../../../components/shared';
import { palette, space } from '../../../theme/theme';

import { BrandPanel, Wordmark } from './BrandPanel';

const PANEL_FROM_WIDTH = 960;

interface Props {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of the screens that come before the app itself. */
export function Entrance({ title, message, children }: Props): ReactElement {
  const hasPanel = useWindowDimensions().width >= PANEL_FROM_WIDTH;
  return (
    <SafeAreaView style={[styles.page, hasPanel && styles.framed]}>
      {hasPanel && <BrandPanel />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView contentContainerStyle={styles.centred} keyboardShouldPersistTaps="handled">
          <Stack gap="xl" style={styles.column}>
            {!hasPanel && <Wordmark />}
            <Stack gap="sm">
              <Text role="heading" aria-level={1} variant="title">
                {title}
              </Text>
              <Text tone="neutral">{message}</Text>
            </Stack>
            <Stack>{children}</Stack>
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: palette.page, flex: 1, flexDirection: 'row' },
  framed: { paddingLeft: space.lg, paddingVertical: space.lg },
  fill: { flex: 1 },
  centred: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: space.lg },
  column: { maxWidth: 400, width: '100%' },
});
