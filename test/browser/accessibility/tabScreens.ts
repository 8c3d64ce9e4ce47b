import { button } from '../steps/witnessing';
import { checkAccessibility } from '../support/axe';
import { SIZES } from '../support/tablet';

import { checkSheet, findButton, openTab, type ScreenChecks } from './checks';

// Each check starts and ends with the tab bar visible.

export const OVERVIEW_SCREENS: ScreenChecks = {
  async DashboardScreen(page) {
    await openTab(page, 'Dashboard');
    await checkAccessibility(page.getByText('Latest activity'));
  },
  async AlertsScreen(page) {
    await openTab(page, 'Dashboard', 'Alerts');
    await checkAccessibility(findButton(page, 'New discrepancy'));
    await button(page, 'Back').click();
  },
  async InventoryScreen(page) {
    await openTab(page, 'Inventory', 'Fentanyl.*S-SHORT');
    await checkAccessibility(page.getByRole('article'));
    await checkSheet(page.getByRole('img', { name: /^Signature of/ }).first());
    await checkSheet(findButton(page, 'More actions'));
    await checkSheet(findButton(page, 'Filter'));
    await checkSheet(findButton(page, 'Scan'));

    await page.setViewportSize(SIZES.phone);
    await checkAccessibility(button(page, 'All items'));
    await page.setViewportSize(SIZES.landscape);
  },
  async VictimsScreen(page) {
    await openTab(page, 'Victims');
    await checkAccessibility(page.getByText('Drugs given'));
    await checkSheet(button(page, 'Close record'));
  },
};

export const REPORT_SCREENS: ScreenChecks = {
  async ReportsHomeScreen(page) {
    await openTab(page, 'Reports');
    await checkAccessibility(page.getByRole('img', { name: 'Units by day' }));
    await checkSheet(page.getByRole('radio', { name: 'Dates' }));
    await button(page, 'Register').click();
    await checkAccessibility(page.getByText('Movements'));
    await button(page, 'Inventories').click();
    await checkSheet(findButton(page, 'Take inventory'));
  },
  async LossCasesScreen(page) {
    await openTab(page, 'Reports', 'Loss cases');
    await checkAccessibility(button(page, 'Mark notice sent'));
    await checkSheet(button(page, 'Mark notice sent'));
  },
  async VerificationScreen(page) {
    await openTab(page, 'Reports', 'Verification', 'Verify now');
    await checkAccessibility(page.getByText('No edits found'));
  },
  async DiversionReviewScreen(page) {
    await openTab(page, 'Reports', 'Diversion review');
    await checkAccessibility(page.getByText('This person'));
  },
};

export const SETTINGS_SCREENS: ScreenChecks = {
  async SettingsHomeScreen(page) {
    await openTab(page, 'Settings');
    await checkAccessibility(page.getByText('Your account'));
    await checkSheet(findButton(page, 'Notifications'));
    await checkSheet(findButton(page, 'Delete account'));
  },
  async OutboxScreen(page) {
    await openTab(page, 'Settings', 'Outbox');
    await checkAccessibility(page.getByText('Nothing is waiting'));
    await button(page, 'Back').click();
  },
  async StaffScreen(page) {
    await openTab(page, 'Settings', 'Staff');
    await checkAccessibility(page.getByText('Stock held'));
    await checkSheet(button(page, 'Add staff'));
    await checkSheet(button(page, 'Badge'));
  },
  async StaffImportScreen(page) {
    await openTab(page, 'Settings', 'Staff', 'Import');
    await checkAccessibility(button(page, 'Choose a CSV file'));
  },
  async UnitsScreen(page) {
    await openTab(page, 'Settings', 'Units');
    await checkAccessibility(button(page, 'Edit'));
    await checkSheet(button(page, 'Edit'));
  },
  async VendorsScreen(page) {
    await openTab(page, 'Settings', 'Vendors');
    await checkAccessibility(button(page, 'Edit'));
  },
  async DrugsScreen(page) {
    await openTab(page, 'Settings', 'Drugs');
    await checkAccessibility(button(page, 'Edit'));
    await checkSheet(button(page, 'Edit'));
  },
  async CompanyScreen(page) {
    await openTab(page, 'Settings', 'Company');
    await checkAccessibility(page.getByLabel('Company name'));
  },
  async ActivityScreen(page) {
    await openTab(page, 'Settings', 'Activity log');
    await checkAccessibility(page.getByRole('heading', { name: 'Activity log' }));
  },
};
