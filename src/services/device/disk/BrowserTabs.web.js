import debounce from 'lodash.debounce';

// A tab that slept may have missed `storage`.
const NEWS = ['storage', 'pageshow', 'focus'];
// A batch of 500 changes is 500 events.
const BURST_MS = 50;

export const BrowserTabs = {
  shareStorage: true,

  /** Calls `onNews` when another tab may have written, and `onLeave` when this one closes. */
  watch({ onNews, onLeave }) {
    const life = new AbortController();
    const { signal } = life;
    const handleNews = debounce(() => onNews(), BURST_MS, { leading: true, maxWait: BURST_MS });
    NEWS.forEach((name) => window.addEventListener(name, handleNews, { signal }));
    window.addEventListener('pagehide', onLeave, { signal });
    return () => life.abort();
  },
};
