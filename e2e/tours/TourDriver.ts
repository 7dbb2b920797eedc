import { PHONE, TABLET } from '../support/app';
import { waitForFrame } from '../support/pointer';

const TABLET_SAFE_AREA = { top: 24, bottom: 20 };

/** The window sizes, with the safe area and keyboard height of a typical device. */
export const WINDOWS = {
  tablet: { size: TABLET, safeArea: TABLET_SAFE_AREA, keyboardHeight: 398 },
  tabletPortrait: {
    size: { width: 820, height: 1180 },
    safeArea: TABLET_SAFE_AREA,
    keyboardHeight: 320,
  },
  phone: {
    size: PHONE,
    safeArea: { top: 47, bottom: 34 },
    keyboardHeight: 336,
  },
  phoneLandscape: {
    size: { width: 844, height: 390 },
    safeArea: { left: 47, right: 47, bottom: 21 },
    keyboardHeight: 209,
  },
  splitView: {
    size: { width: 320, height: 700 },
    safeArea: TABLET_SAFE_AREA,
    keyboardHeight: 260,
  },
};

/** Shows a tour's states in each window, and hands each one to the caller's inspectState. */
export class TourDriver {
  private currentWindow;
  private isInWindowLoop = false;
  private session;

  /** inspectState receives { stateName, windowName, keyboardHeight }. */
  constructor(readonly page, private windows, private inspectState) {}

  /** Repeats steps, which must end in the state that they began in, in each window. */
  async repeatInWindows(steps) {
    this.isInWindowLoop = true;
    for (const [name, definition] of Object.entries(this.windows)) {
      await this.setWindow({ name, ...definition });
      await steps();
    }
    this.isInWindowLoop = false;
  }

  /** Inspects the current state: in each window, or within repeatInWindows in the current one. */
  async visitState(stateName, { hasKeyboard = false } = {}) {
    if (!this.isInWindowLoop) {
      await this.repeatInWindows(() =>
        this.visitState(stateName, { hasKeyboard }),
      );
      return;
    }
    const keyboardHeight = hasKeyboard ? this.currentWindow.keyboardHeight : 0;
    await this.setKeyboardHeight(keyboardHeight);
    await waitForFrame(this.page);
    await this.inspectState({
      stateName,
      windowName: this.currentWindow.name,
      keyboardHeight,
    });
    await this.setKeyboardHeight(0);
  }

  private async setWindow(nextWindow) {
    const { page } = this;
    this.currentWindow = nextWindow;
    this.session ??= await page.context().newCDPSession(page);
    await this.session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { top: 0, right: 0, bottom: 0, left: 0, ...nextWindow.safeArea },
    });
    await page.setViewportSize(nextWindow.size);
    await waitForFrame(page);
    await nextWindow.prepare?.(page);
  }

  private setKeyboardHeight(keyboardHeight) {
    return this.page.evaluate(
      height => window.preview.services.softKeyboard.height.setValue(height),
      keyboardHeight,
    );
  }
}
