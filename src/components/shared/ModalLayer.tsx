import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenLedgerContext } from '../../sync/ledger/screenLedgerContext';
import { palette, radii, space, surfaces } from '../../theme/theme';

import { dropLayer, putLayer } from './modalStore';

interface Props {
  label: string;
  placement: 'bottom' | 'centre';
  onRequestClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Draws a panel in the modal host, with only its screen's navigation and ledger contexts. */
export function ModalLayer(props: Props): null {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const ledger = useContext(ScreenLedgerContext);

  // A layout effect updates the host in the same frame, which keeps an input's caret in place.
  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ScreenLedgerContext value={ledger}>
            <Panel {...props} />
          </ScreenLedgerContext>
        </NavigationRouteContext>
      </NavigationContext>
    );
    putLayer(id, { label: props.label, onRequestClose: props.onRequestClose, content });
  }, [id, navigation, route, ledger, props]);
  useLayoutEffect(() => () => dropLayer(id), [id]);
  // A panel makes room only for a keyboard that opens after it.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return null;
}

function Panel({ placement, onRequestClose, style, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [rise] = useState(() => new Animated.Value(space.lg));
  useEffect(() => {
    Animated.timing(rise, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [rise]);
  const atBottom = placement === 'bottom';

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View
        style={[atBottom ? styles.bottom : styles.centre, { paddingTop: insets.top + space.lg }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRequestClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.panel,
            atBottom && [styles.docked, { paddingBottom: insets.bottom }],
            { transform: [{ translateY: rise }] },
            style,
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim, flex: 1 },
  bottom: { alignItems: 'center', flex: 1, justifyContent: 'flex-end' },
  centre: { alignItems: 'center', flex: 1, justifyContent: 'center', padding: space.lg },
  panel: {
    ...surfaces.floating,
    backgroundColor: palette.card,
    borderRadius: radii.card,
    flexShrink: 1,
    overflow: 'hidden',
    width: '100%',
  },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
