import {test as baseTest, expect} from '@playwright/test';
import {Phone} from './Phone';

export {expect};

/** Adds the `phone` fixture. A test that uses it fails on any console error or warning. */
export const test = baseTest.extend({
  language: ['en', {option: true}],
  theme: ['light', {option: true}],
  sceneDataset: ['sample', {option: true}],
  phone: async ({page, language, theme}, provideFixture) => {
    const phone = new Phone(page, {language, theme});
    await provideFixture(phone);
    expect(phone.consoleProblems).toEqual([]);
  },
});
