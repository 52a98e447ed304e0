const BANNER_DURATION_MS = 8000;
const BANNER_ID = 'system-banner';

const BANNER_STYLE = `
  position: fixed; z-index: 10000; top: calc(env(safe-area-inset-top) + 8px); left: 8px; right: 8px;
  max-width: 400px; margin: auto; padding: 12px 16px; border-radius: 20px; cursor: pointer;
  background: #2c2c2e; color: #fff; font: 15px/20px system-ui, sans-serif;
  box-shadow: 0 8px 24px rgb(0 0 0 / 30%);
`;

interface Banner {
  title: string;
  body: string;
  onPress?: () => void;
}

export function dismissBanner(): void {
  document.getElementById(BANNER_ID)?.remove();
}

/** Shows a banner above the app, as a phone does for a notification, replacing the previous one. */
export function showBanner({ title, body, onPress }: Banner): void {
  const titleElement = document.createElement('strong');
  titleElement.textContent = title;
  const bodyElement = document.createElement('div');
  bodyElement.textContent = body;

  const banner = document.createElement('div');
  banner.id = BANNER_ID;
  banner.role = 'alert';
  banner.style.cssText = BANNER_STYLE;
  banner.append(titleElement, bodyElement);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });

  dismissBanner();
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
