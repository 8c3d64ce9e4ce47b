import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While there is something to lose, the screen is left only if `ask` gets a yes. */
export function useLeaveQuestion(atRisk: boolean, ask: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(atRisk, async ({ data }) => {
    if (await ask()) navigation.dispatch(data.action);
  });
}
