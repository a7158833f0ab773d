import type { ReactNode } from 'react';
import { usePrivateImage } from '../api/use-private-image';
import { Photo, type PhotoProps } from './photo';

/** A photo from an API route that needs the access token. */
export function PrivatePhoto({ path, ...props }: Omit<PhotoProps, 'uri'> & { path: string }): ReactNode {
  const { data: uri, isError } = usePrivateImage(path);
  return <Photo {...props} uri={isError ? null : uri} />;
}
