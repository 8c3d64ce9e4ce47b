import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DailyReportReminder } from '../components/reports/DailyReportReminder';
import { useAlertTaps } from '../hooks/alerts/useOpenSubject';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { AmendScreen } from '../screens/amend/AmendScreen';
import { CountScreen } from '../screens/counts/CountScreen';
import { ResolveScreen } from '../screens/discrepancies/ResolveScreen';
import { DispenseScreen } from '../screens/dispensing/DispenseScreen';
import { ReturnFillScreen } from '../screens/dispensing/ReturnFillScreen';
import { ConfirmExpiryScreen } from '../screens/disposal/ConfirmExpiryScreen';
import { DisposeScreen } from '../screens/disposal/DisposeScreen';
import { RecordDoseScreen } from '../screens/doses/RecordDoseScreen';
import { WasteRemainderScreen } from '../screens/doses/WasteRemainderScreen';
import { PackKitScreen } from '../screens/kits/PackKitScreen';
import { RecordLossScreen } from '../screens/loss/RecordLossScreen';
import { OutboxScreen } from '../screens/outbox/OutboxScreen';
import { ReceiveScreen } from '../screens/receive/ReceiveScreen';
import { ReplaceSealScreen } from '../screens/reseal/ReplaceSealScreen';
import { SendRestockScreen } from '../screens/restock/SendRestockScreen';
import { SplitScreen } from '../screens/split/SplitScreen';
import { AcceptTransferScreen } from '../screens/transfer/AcceptTransferScreen';
import { TransferScreen } from '../screens/transfer/TransferScreen';

import type { RootRoutes } from './routes';
import { renderScreenLayout } from './screenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function SignedInNavigator(): ReactElement {
  useAlertTaps();
  return (
    <>
      <DailyReportReminder />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Outbox" component={OutboxScreen} layout={renderScreenLayout} />
        <Stack.Screen name="Alerts" component={AlertsScreen} layout={renderScreenLayout} />
        {/* A pen stroke must never swipe a flow away. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }} screenLayout={renderScreenLayout}>
          <Stack.Screen name="Receive" component={ReceiveScreen} />
          <Stack.Screen name="Transfer" component={TransferScreen} />
          <Stack.Screen name="AcceptTransfer" component={AcceptTransferScreen} />
          <Stack.Screen name="RecordLoss" component={RecordLossScreen} />
          <Stack.Screen name="ReplaceSeal" component={ReplaceSealScreen} />
          <Stack.Screen name="Resolve" component={ResolveScreen} />
          <Stack.Screen name="Count" component={CountScreen} />
          <Stack.Screen name="Split" component={SplitScreen} />
          <Stack.Screen name="PackKit" component={PackKitScreen} />
          <Stack.Screen name="SendRestock" component={SendRestockScreen} />
          <Stack.Screen name="RecordDose" component={RecordDoseScreen} />
          <Stack.Screen name="WasteRemainder" component={WasteRemainderScreen} />
          <Stack.Screen name="Amend" component={AmendScreen} />
          <Stack.Screen name="Dispense" component={DispenseScreen} />
          <Stack.Screen name="ReturnFill" component={ReturnFillScreen} />
          <Stack.Screen name="ConfirmExpiry" component={ConfirmExpiryScreen} />
          <Stack.Screen name="Dispose" component={DisposeScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </>
  );
}
