import type {FilePart} from '../../platform';
import {uploadPhoto, type Photo} from '../generated';

interface UploadOptions {
  signal: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export async function uploadPhotoFile(
  file: FilePart,
  {signal, onProgress}: UploadOptions,
): Promise<Photo> {
  const formData = new FormData();
  formData.append('file', file);

  const {data} = await uploadPhoto({
    body: {file: file as Blob},
    // The generated serializer would turn React Native's `{uri, name, type}` into a JSON string.
    bodySerializer: () => formData,
    headers: {'Content-Type': 'multipart/form-data'},
    signal,
    onUploadProgress: event => onProgress(event.progress ?? 0),
  });
  return data;
}
