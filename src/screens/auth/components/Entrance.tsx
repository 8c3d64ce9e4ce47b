import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { FormScrollView, Stack, Text } from '../../../components/shared';
import { palette, space } from '../../../theme/theme';

import { BrandBanner, BrandPanel, Wordmark } from './BrandPanel';

/** The length of a tablet's long side, which has room for the panel as well as the form. */
const ROOMY = 1000;

interface Props {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of the screens that come before the app itself. */
export function Entrance({ title, message, children }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const panelBeside = width >= ROOMY && width > height;
  const panelAbove = height >= ROOMY && !panelBeside;
  return (
    <SafeAreaView style={[styles.page, panelBeside && styles.framed]}>
      {panelBeside && <BrandPanel />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <FormScrollView contentContainerStyle={styles.centred}>
          {panelAbove && <BrandBanner />}
          <Stack gap="xl" style={styles.column}>
            {!panelBeside && !panelAbove && <Wordmark />}
            <Stack gap="sm">
              <Text role="heading" aria-level={1} variant="title">
                {title}
              </Text>
              <Text tone="neutral">{message}</Text>
            </Stack>
            <Stack>{children}</Stack>
          </Stack>
        </FormScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: palette.page, flex: 1, flexDirection: 'row' },
  framed: { paddingLeft: space.lg, paddingVertical: space.lg },
  fill: { flex: 1 },
  centred: { alignItems: 'center', flexGrow: 1, gap: space.lg, padding: space.lg },
  column: { marginVertical: 'auto', maxWidth: 400, width: '100%' },
});
