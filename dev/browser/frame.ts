// On a computer's window the app runs in a phone-sized frame beside the bench panel. Add `?full`
// to the address to give it the whole window, as on a tablet.
const FRAME_WIDTH = 390;
const frameHeight = (): number => Math.min(844, window.innerHeight - 32);

const hasRoom = window.innerWidth >= 800 && window.innerWidth > window.innerHeight;

if (hasRoom && !new URLSearchParams(location.search).has('full')) {
  const {classList, style} = document.documentElement;
  const fit = (): void => style.setProperty('--frame-height', `${frameHeight()}px`);
  classList.add('framed');
  style.setProperty('--frame-width', `${FRAME_WIDTH}px`);
  window.addEventListener('resize', fit);
  fit();
  // React Native takes its window's size from here, so the app measures the frame.
  Object.defineProperties(window.visualViewport, {
    width: {value: FRAME_WIDTH},
    height: {get: frameHeight},
  });
}

export {};
