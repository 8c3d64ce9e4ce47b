import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';

import { Icon, type IconName } from '../components/shared';
import { useLedger } from '../hooks/ledger/useLedger';
import { useActiveVictims } from '../hooks/victims/useActiveVictims';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { InventoryScreen } from '../screens/inventory/InventoryScreen';
import { VictimsScreen } from '../screens/victims/VictimsScreen';

import { CustodyNavigator } from './CustodyNavigator';
import { FloatingTabBar } from './FloatingTabBar';
import { ReportsNavigator } from './ReportsNavigator';
import type { TabRoutes } from './routes';
import { renderScreenLayout } from './screenLayout';
import { SettingsNavigator } from './SettingsNavigator';

const Tabs = createBottomTabNavigator<TabRoutes>();

function icons(active: IconName, idle: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused, color, size }) => (
      <Icon name={focused ? active : idle} color={color} size={size} />
    ),
  };
}

function badge(tab: string, count: number, counted: string): BottomTabNavigationOptions {
  return count > 0
    ? { tabBarBadge: count, tabBarAccessibilityLabel: `${tab}, ${count} ${counted}` }
    : {};
}

interface BadgeCounts {
  discrepancies: number;
  victims: number;
}

// Memoized, so that a ledger change renders the navigator only if it changes a badge.
const BadgedTabs = memo(function BadgedTabs({ discrepancies, victims }: BadgeCounts): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        layout={renderScreenLayout}
        options={icons('speedometer', 'speedometer-outline')}
      />
      <Tabs.Screen
        name="Inventory"
        component={InventoryScreen}
        layout={renderScreenLayout}
        options={icons('cube', 'cube-outline')}
      />
      <Tabs.Screen
        name="Custody"
        component={CustodyNavigator}
        options={{
          ...icons('swap-horizontal', 'swap-horizontal-outline'),
          ...badge('Custody', discrepancies, 'to resolve'),
        }}
      />
      <Tabs.Screen
        name="Victims"
        component={VictimsScreen}
        layout={renderScreenLayout}
        options={{ ...icons('medkit', 'medkit-outline'), ...badge('Victims', victims, 'active') }}
      />
      <Tabs.Screen
        name="Reports"
        component={ReportsNavigator}
        options={icons('bar-chart', 'bar-chart-outline')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsNavigator}
        options={icons('settings', 'settings-outline')}
      />
    </Tabs.Navigator>
  );
});

export function TabNavigator(): ReactElement {
  const discrepancies = useLedger().discrepancies.size;
  const victims = useActiveVictims().total;
  return <BadgedTabs discrepancies={discrepancies} victims={victims} />;
}
