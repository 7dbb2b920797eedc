import { getButton } from '../support/app';

/**
 * Activates a control as a screen reader's double tap does, without a pointer.
 * react-native-web drops onAccessibilityAction, so it is read from React's props.
 */
export function activateControl(locator) {
  return locator.evaluate(element => {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    let fiber = element[fiberKey].return;
    while (!(fiber.stateNode instanceof Element)) {
      const { onAccessibilityAction } = fiber.memoizedProps;
      if (onAccessibilityAction) {
        onAccessibilityAction({ nativeEvent: { actionName: 'activate' } });
        return;
      }
      fiber = fiber.return;
    }
    element.click();
  });
}

/** Activates the buttons in order. Each name is an exact string or a RegExp. */
export async function activateButtons(page, ...names) {
  for (const name of names) {
    await activateControl(
      getButton(page, name)
        .and(page.locator(':not([aria-disabled="true"])'))
        .last(),
    );
  }
}

/** Activates the open dialog's button, and waits until the dialog is gone. */
export async function closeDialog(page, buttonName) {
  await activateButtons(page, buttonName);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
