import { getDocumentAsync } from 'expo-document-picker';

import { disk } from '../phone/memoryFiles';
import { backupOf, FAMILY, plan, SCHOOL } from '../support/plans.mjs';
import { faultsOn } from './checks';
import { CRAMPED_PHONE, PHONES } from './devices';
import { paint } from './paint';
import { launch } from './phone';

const CROWD = ['Dentist', 'Parents’ evening', 'Choir', 'Book club', 'Swimming gala'].map((title) =>
  plan(title, '01-08', '01-09', 'friends')
);
const PLANS = [...SCHOOL, ...CROWD, plan('Grandma', '1941-01-07', '1941-01-07', 'birthday')];
const TITLES = PLANS.map(({ title }) => title);

function offerFile(text) {
  const uri = 'file:///cache/DocumentPicker/picked';
  disk.set(uri, text);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri }] });
}

// Each tour starts the app with some plans. `look` checks the screen, which must hold that id.
const TOURS = {
  'a first plan': [
    [],
    async (phone, look) => {
      look('empty', 'empty-hint');
      await phone.tap('add-plan');
      look('new-plan', 'plan-sheet');
      await phone.tap('picker-jump');
      look('month-panel', 'jump-month-09');
      await phone.tap('jump-month-09', 'pick-2027-09-01', 'pick-2027-09-08');
      look('dates-chosen', 'range-clear');
      await phone.tap('plan-save');
      look('title-missing', 'plan-title');
      await phone.tap('plan-close');
      look('discard-question', 'confirm-yes');
    }
  ],

  'the views': [
    PLANS,
    async (phone, look) => {
      look('days', 'month-2027-01');
      await phone.tap('free-toggle');
      look('days-free', 'free-filter-any');
      await phone.tap('view-quarter');
      look('quarter-free', 'month-2027-03');
      await phone.tap('view-year');
      look('year-free', 'month-2027-12');
      await phone.tap('free-toggle');
      look('year', 'month-2027-12');
      await phone.tap('view-quarter');
      look('quarter', 'month-2027-03');
    }
  ],

  'the sheets': [
    PLANS,
    async (phone, look) => {
      await phone.tap('bar-2027-01-Grandma');
      look('detail', 'plan-detail');
      await phone.tap('detail-edit');
      look('edit-yearly', 'since-year');
      await phone.tap('since-year');
      look('edit-first-year', 'since-year');
      await phone.tap('plan-close');
      await phone.tap('more-2027-01-08');
      look('day-plans', 'day-plans');
    }
  ],

  'the Paywall': [
    PLANS,
    async (phone, look) => {
      const finger = await phone.hold(phone.dayPoint('2027-01-06'));
      finger.lift();
      await phone.settle();
      look('plan-from-hold', 'plan-sheet');
      await phone.type('plan-title', 'Lisbon');
      await phone.tap('plan-save');
      look('paywall', 'buy-weekly');
    }
  ],

  'the pages': [
    PLANS,
    async (phone, look) => {
      await phone.tap('menu');
      look('settings', 'open-share');
      await phone.tap('open-share');
      look('share', 'poster-preview');
      offerFile(backupOf(FAMILY));
      await phone.tap('back', 'import-backup');
      look('import', 'import-merge');
      await phone.tap('import-merge');
      look('toast', 'toast');
    }
  ]
};

describe.each([...PHONES, CRAMPED_PHONE])('$name', (device) => {
  test.each(Object.entries(TOURS))('%s can be reached and read', async (_, [plans, tour]) => {
    const phone = await launch(device, plans);
    const faults = [];

    await tour(phone, (screen, testID) => {
      const folder = process.env.PAINT_TO;
      if (folder) paint(phone.display, `${folder}/${device.name}/${screen}.png`);
      phone.get(testID);
      faults.push(...faultsOn(phone.display, TITLES).map((fault) => `${screen}: ${fault}`));
    });
    expect(faults).toEqual([]);
  });
});
