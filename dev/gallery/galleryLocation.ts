import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

export function isGalleryRequested(): boolean {
  if (Platform.OS !== 'web') return false;
  const params = new URLSearchParams(window.location.search);
  return params.has('gallery') || params.has('exercise');
}

function subscribeToLocation(onChange: () => void): () => void {
  window.addEventListener('popstate', onChange);
  return () => window.removeEventListener('popstate', onChange);
}

export function useQueryString(): string {
  return useSyncExternalStore(subscribeToLocation, () => window.location.search);
}

/** Opens a list or an exercise and keeps the display options of the address. */
export function openGalleryPage(name: 'gallery' | 'exercise', id: string): void {
  const params = new URLSearchParams(window.location.search);
  params.delete('gallery');
  params.delete('exercise');
  params.set(name, id);
  window.history.pushState(null, '', `?${params}`);
  window.dispatchEvent(new PopStateEvent('popstate'));
}
