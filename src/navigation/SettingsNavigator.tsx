import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CompanyScreen } from '../screens/company/CompanyScreen';
import { DrugsScreen } from '../screens/drugs/DrugsScreen';
import { ActivityScreen } from '../screens/settings/ActivityScreen';
import { SettingsHomeScreen } from '../screens/settings/SettingsHomeScreen';
import { StaffImportScreen } from '../screens/staff/StaffImportScreen';
import { StaffScreen } from '../screens/staff/StaffScreen';
import { UnitsScreen } from '../screens/units/UnitsScreen';
import { VendorsScreen } from '../screens/vendors/VendorsScreen';

import type { SettingsRoutes } from './routes';
import { renderScreenLayout } from './screenLayout';

const Stack = createNativeStackNavigator<SettingsRoutes>();

export function SettingsNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      <Stack.Screen name="SettingsHome" component={SettingsHomeScreen} />
      <Stack.Screen name="Staff" component={StaffScreen} />
      <Stack.Screen name="StaffImport" component={StaffImportScreen} />
      <Stack.Screen name="Units" component={UnitsScreen} />
      <Stack.Screen name="Vendors" component={VendorsScreen} />
      <Stack.Screen name="Drugs" component={DrugsScreen} />
      <Stack.Screen name="Company" component={CompanyScreen} />
      <Stack.Screen name="Activity" component={ActivityScreen} />
    </Stack.Navigator>
  );
}
