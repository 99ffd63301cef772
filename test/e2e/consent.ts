export async function enterHandle(app, name, handle) {
  const sheet = app.sheet(`Connect ${name}`);
  await sheet.getByRole('textbox').fill(handle);
  await sheet.button('Continue').click();
}

export async function answerConsent(app, handle, answer = 'Allow') {
  const consent = app.page.frameLocator('iframe');
  await consent.getByLabel('Account').selectOption(handle);
  await consent.getByRole('button', { name: answer }).click();
}
