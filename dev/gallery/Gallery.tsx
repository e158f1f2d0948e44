import type { ReactElement } from 'react';

import { AppProviders } from '@/app/AppProviders';
import { ServicesContext } from '@/context/AppContext';
import { ThemeProvider } from '@/context/ThemeContext';
import type { Services } from '@/services/services';

import { GalleryExercise } from './GalleryExercise';
import { GalleryList } from './GalleryList';
import { useQueryString } from './galleryLocation';

/**
 * Opens any exercise of content/dist in the browser preview and records nothing:
 * `/?gallery` or `/?exercise=<id>[&state=help|altRoute|solution|explained][&calm][&speakers]`.
 */
export function Gallery({ services }: { services: Services }): ReactElement {
  const queryString = useQueryString();
  const params = new URLSearchParams(queryString);
  const exerciseId = params.get('exercise');

  return (
    <ServicesContext value={services}>
      <AppProviders>
        <ThemeProvider key={queryString} isCalm={params.has('calm')}>
          {exerciseId === null ? (
            <GalleryList listId={params.get('gallery') ?? ''} />
          ) : (
            <GalleryExercise
              exerciseId={exerciseId}
              state={params.get('state')}
              showsSpeakers={params.has('speakers')}
            />
          )}
        </ThemeProvider>
      </AppProviders>
    </ServicesContext>
  );
}
