/** Has the service worker store the whole built app, once the first screen no longer needs the network. */
export function keepAppOffline(): void {
  window.addEventListener('load', () => {
    navigator.serviceWorker
      .register('./sw.js')
      .catch(error => console.warn('The app is not stored offline.', error));
  });
}
