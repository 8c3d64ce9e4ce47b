import type { Page } from '@playwright/test';

import { enterLot, sealBags } from '../steps/receiving';
import {
  button,
  closeReceipt,
  currentStep,
  enterCount,
  enterSeal,
  field,
  fillSignerStep,
  clickContinue,
  showBadge,
  signAs,
} from '../steps/witnessing';
import { checkAccessibility } from '../support/axe';
import { SIZES } from '../support/tablet';

import { checkFlow, checkSheet, findButton, openTab, type ScreenChecks } from './checks';

async function abandonFlow(page: Page) {
  await button(page, 'Close').click();
  await button(page, 'Leave').click();
}

/** Each check starts and ends with the tab bar visible. */
export const CUSTODY_SCREENS: ScreenChecks = {
  async CustodyHomeScreen(page) {
    await openTab(page, 'Custody');
    await checkAccessibility(findButton(page, 'Accept'));
  },
  async KitsScreen(page) {
    await openTab(page, 'Custody', 'Boxes');
    await checkAccessibility(button(page, 'Fill to par'));
    await checkSheet(findButton(page, '(Add|New) box'));
  },
  async CountsScreen(page) {
    await openTab(page, 'Custody', 'Count', 'HQ vault');
    await checkAccessibility(button(page, 'Start count'));
  },
  async RestockScreen(page) {
    await openTab(page, 'Custody', 'Restock');
    await checkAccessibility(findButton(page, 'Send to'));
  },
  async DosesScreen(page) {
    await openTab(page, 'Custody', 'Doses', 'Fentanyl 75 mcg');
    await checkAccessibility(button(page, 'Waste the rest'));
  },
  async FillImportScreen(page) {
    await openTab(page, 'Custody', 'Import fills');
    await checkAccessibility(button(page, 'Choose a CSV file'));
  },
  async DisposalScreen(page) {
    await openTab(page, 'Custody', 'Disposal');
    await checkAccessibility(findButton(page, 'Confirm expiry'));
  },
  async RecallScreen(page) {
    await openTab(page, 'Custody', 'Recall', 'Lot A1905');
    await checkAccessibility(findButton(page, 'Return'));
  },

  // A transfer has every kind of witnessing step: seal, badge, signer, count and receipt.
  async TransferScreen(page, { custody: { admin, medic } }) {
    await openTab(page, 'Custody', 'Transfer');
    await checkAccessibility(field(page, 'Seal number'));
    await enterSeal(page, 'S-TRANSFER');
    await checkAccessibility(field(page, 'Badge code'));
    await showBadge(page, medic);
    await fillSignerStep(page, admin);
    await checkAccessibility(currentStep(page));
    await page.setViewportSize(SIZES.phone);
    await checkAccessibility(currentStep(page));
    await page.setViewportSize(SIZES.landscape);
    await clickContinue(page);
    await checkAccessibility(field(page, /^Count of/));
    await enterCount(page, 10);
    await signAs(page, medic, 'Accept custody');
    await checkAccessibility(button(page, 'Done'));
    await closeReceipt(page);
  },
  async ReceiveScreen(page) {
    await openTab(page, 'Custody', 'Receive');
    await checkAccessibility(field(page, 'Pack barcode'));
    await button(page, 'Choose the drug').click();
    await findButton(page, 'Fentanyl').click();
    await checkAccessibility(field(page, 'Lot number'));
    await enterLot(page, 'B2001', '2099-12-31');
    await page.getByRole('radio', { name: /^Sealed/ }).click();
    await checkAccessibility(field(page, 'Seal number'));
    await sealBags(page, { 'S-NEW': 10 });
    await checkAccessibility(findButton(page, 'Unit:'));
    await abandonFlow(page);
  },
  async RecordLossScreen(page) {
    await openTab(page, 'Custody', 'Record loss');
    await enterSeal(page, 'S-STOCK');
    await checkAccessibility(page.getByRole('radio', { name: 'Breakage' }));
    await abandonFlow(page);
  },
  async RecordDoseScreen(page) {
    await openTab(page, 'Custody', 'Record dose');
    await enterSeal(page, 'S-STOCK');
    await checkAccessibility(field(page, 'Amount given'));
    await abandonFlow(page);
  },
  async WasteRemainderScreen(page) {
    await openTab(page, 'Custody', 'Doses', 'Fentanyl 75 mcg', 'Waste the rest');
    await clickContinue(page);
    await checkAccessibility(field(page, 'Amount seen'));
    await abandonFlow(page);
  },
  async AcceptTransferScreen(page) {
    await openTab(page, 'Custody');
    await checkFlow(findButton(page, 'Accept'));
  },
  async DispenseScreen(page) {
    await openTab(page, 'Custody');
    await checkFlow(findButton(page, 'Dispense'));
  },
  async ReturnFillScreen(page) {
    await openTab(page, 'Custody', 'Fills', '.*604211');
    await checkFlow(button(page, 'Return to stock'));
  },
  async CountScreen(page) {
    await openTab(page, 'Custody', 'Count', 'HQ vault');
    await checkFlow(button(page, 'Start count'));
  },
  async PackKitScreen(page) {
    await openTab(page, 'Custody', 'Boxes');
    await checkFlow(button(page, 'Fill to par'));
  },
  async SendRestockScreen(page) {
    await openTab(page, 'Custody', 'Restock');
    await checkFlow(findButton(page, 'Send to'));
  },
  async ConfirmExpiryScreen(page) {
    await openTab(page, 'Custody', 'Disposal');
    await checkFlow(findButton(page, 'Confirm expiry'));
  },
};

/** The screens that open from an item in Inventory. */
export const ITEM_SCREENS: ScreenChecks = {
  async DiscrepanciesScreen(page) {
    await openTab(page, 'Inventory', 'Fentanyl.*S-SHORT', 'Review discrepancy');
    await checkAccessibility(button(page, 'Resolve'));
  },
  async ResolveScreen(page) {
    await openTab(page, 'Inventory', 'Fentanyl.*S-SHORT', 'Review discrepancy');
    await checkFlow(button(page, 'Resolve'));
  },
  async ReplaceSealScreen(page) {
    await openTab(page, 'Inventory', 'Fentanyl.*S-STOCK', 'More actions');
    await checkFlow(findButton(page, 'Replace seal'));
  },
  async SplitScreen(page) {
    await openTab(page, 'Inventory', 'Fentanyl.*S-STOCK', 'More actions');
    await checkFlow(findButton(page, 'Split'));
  },
  async DisposeScreen(page) {
    await openTab(page, 'Inventory', 'Fentanyl.*S-STOCK', 'More actions');
    await checkFlow(findButton(page, 'Dispose'));
  },
  async AmendScreen(page) {
    await openTab(page, 'Inventory', 'Fentanyl.*S-STOCK', 'More actions');
    await checkFlow(findButton(page, 'Correct lot'));
  },
};
