import { AppError } from '@/errors/app-error';

/** Starts a PUT for runTransfer, whose promise resolves with the status. fetch reports no upload progress. */
export function sendUploadRequest({ url, headers, body }, reportProgress) {
  const request = new XMLHttpRequest();

  const promise = new Promise((resolve, reject) => {
    const handleFailure = () => reject(new AppError('network', 'The upload request failed'));

    request.onload = () => resolve(request.status);
    request.onerror = handleFailure;
    request.ontimeout = handleFailure;
    request.upload.onprogress = ({ loaded, total }) => reportProgress(loaded, total);
    request.open('PUT', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.send(body);
  });

  return { promise, abort: () => request.abort() };
}
