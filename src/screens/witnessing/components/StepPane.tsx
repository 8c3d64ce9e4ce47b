import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ButtonBar,
  type ButtonProps,
  FormScrollView,
  type FormScrollViewHandle,
  Notice,
  Stack,
  Text,
  useIsWide,
} from '../../../components/shared';
import { palette, space } from '../../../theme/theme';

export interface StepPaneProps {
  title?: string;
  hint?: string;
  isHintWarning?: boolean;
  /** Stays in view above the buttons. */
  problem?: string | null;
  /** The button that ends the step. */
  primary?: ButtonProps;
  /** Lesser buttons, at the left. */
  secondary?: ReactNode;
  /** Holds the page still, as under a pen. */
  still?: boolean;
  children?: ReactNode;
}

/** The layout of every step: a body that scrolls, over buttons that stay. */
export function StepPane({
  title,
  hint,
  isHintWarning,
  problem,
  primary,
  secondary,
  still,
  children,
}: StepPaneProps): ReactElement {
  const wide = useIsWide();
  const padding = wide ? space.lg : space.md;
  const scrollView = useRef<FormScrollViewHandle>(null);
  const pressPrimary = (): void => {
    primary?.onPress();
    // An error that is already showing may have been scrolled out of view.
    scrollView.current?.scrollToFirstError();
  };

  return (
    <>
      <FormScrollView
        ref={scrollView}
        scrollEnabled={!still}
        contentContainerStyle={[styles.body, { padding }]}
      >
        {title ? (
          <Stack gap="xs">
            <Text role="heading" aria-level={2} variant={wide ? 'title' : 'heading'}>
              {title}
            </Text>
            {hint ? (
              <Text
                variant={isHintWarning ? 'strong' : 'body'}
                tone={isHintWarning ? 'amber' : 'neutral'}
              >
                {hint}
              </Text>
            ) : null}
          </Stack>
        ) : null}
        {children}
      </FormScrollView>
      {primary || secondary || problem ? (
        <View
          style={[
            styles.footer,
            { paddingHorizontal: padding, paddingVertical: wide ? space.md : space.gap },
          ]}
        >
          <Notice tone="red" message={problem} />
          <ButtonBar style={styles.buttons}>
            {secondary}
            {primary && (
              <Button
                large
                {...primary}
                onPress={pressPrimary}
                style={wide ? styles.atEnd : styles.filling}
              />
            )}
          </ButtonBar>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.md, paddingBottom: space.md },
  footer: { borderTopColor: palette.line, borderTopWidth: 1, gap: space.gap },
  buttons: { justifyContent: 'flex-start' },
  atEnd: { marginLeft: 'auto', minWidth: 180 },
  filling: { flexGrow: 4, paddingHorizontal: space.md },
});
