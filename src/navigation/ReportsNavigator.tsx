import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DiversionReviewScreen } from '../screens/diversion/DiversionReviewScreen';
import { LossCasesScreen } from '../screens/lossCases/LossCasesScreen';
import { ReportsHomeScreen } from '../screens/reports/ReportsHomeScreen';
import { VerificationScreen } from '../screens/verification/VerificationScreen';

import type { ReportsRoutes } from './routes';
import { renderScreenLayout } from './screenLayout';

const Stack = createNativeStackNavigator<ReportsRoutes>();

export function ReportsNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      <Stack.Screen name="ReportsHome" component={ReportsHomeScreen} />
      <Stack.Screen name="LossCases" component={LossCasesScreen} />
      <Stack.Screen name="Verification" component={VerificationScreen} />
      <Stack.Screen name="DiversionReview" component={DiversionReviewScreen} />
    </Stack.Navigator>
  );
}
