import { button, expect, field, tab } from './app.js';

export async function fillForm(page, values) {
  await tab(page, 'Form').click();
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function startForm(page, values) {
  await page.goto('/new-agent');
  await fillForm(page, values);
}

export async function submitForm(page, label = 'Create agent') {
  await button(page, label).click();
  await expect(button(page, 'Start chat')).toBeVisible();
}
