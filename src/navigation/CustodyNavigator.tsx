import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CountsScreen } from '../screens/counts/CountsScreen';
import { CustodyHomeScreen } from '../screens/custody/CustodyHomeScreen';
import { DiscrepanciesScreen } from '../screens/discrepancies/DiscrepanciesScreen';
import { FillImportScreen } from '../screens/dispensing/FillImportScreen';
import { DisposalScreen } from '../screens/disposal/DisposalScreen';
import { RecallScreen } from '../screens/disposal/RecallScreen';
import { DosesScreen } from '../screens/doses/DosesScreen';
import { KitsScreen } from '../screens/kits/KitsScreen';
import { RestockScreen } from '../screens/restock/RestockScreen';

import type { CustodyRoutes } from './routes';
import { renderScreenLayout } from './screenLayout';

const Stack = createNativeStackNavigator<CustodyRoutes>();

export function CustodyNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      <Stack.Screen name="CustodyHome" component={CustodyHomeScreen} />
      <Stack.Screen name="Discrepancies" component={DiscrepanciesScreen} />
      <Stack.Screen name="Kits" component={KitsScreen} />
      <Stack.Screen name="Counts" component={CountsScreen} />
      <Stack.Screen name="Restock" component={RestockScreen} />
      <Stack.Screen name="Doses" component={DosesScreen} />
      <Stack.Screen name="FillImport" component={FillImportScreen} />
      <Stack.Screen name="Disposal" component={DisposalScreen} />
      <Stack.Screen name="Recall" component={RecallScreen} />
    </Stack.Navigator>
  );
}
