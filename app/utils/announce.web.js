const KEPT_FOR = 5000;

// For browsers without ariaNotify. A live region must be in the page before it has anything to say.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('role', 'log');
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(text) {
  if (document.ariaNotify) return document.ariaNotify(text);
  const line = region.appendChild(document.createElement('p'));
  line.textContent = text;
  setTimeout(() => line.remove(), KEPT_FOR);
}

// A browser reads out alerts and live regions by itself.
export const announceShown = () => {};
