import { useState } from 'react';
import { useServices } from '../../data/hooks/app-context';
import { useAction, type Action } from '../../data/hooks/use-action';

interface SharedPng {
  /** Changes whenever the PNG must be rendered again. */
  renderKey: string;
  isReady: boolean;
  hasRenderFailed: boolean;
  isDownloaded: boolean;
  setPng: (png: Uint8Array | null) => void;
  retryRender: () => void;
  share: Action<[]>;
}

/** Holds the PNG of `content`. A PNG of earlier content is never shared, because it may show what is now hidden. */
export function useSharedPng(content: unknown, fileName: string): SharedPng {
  const { files } = useServices();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ renderKey: string; png: Uint8Array | null }>();
  const [downloadedKey, setDownloadedKey] = useState<string>();
  const renderKey = JSON.stringify([retryCount, content]);
  const currentResult = result?.renderKey === renderKey ? result : undefined;

  const share = useAction('Share image', async () => {
    if (!currentResult?.png) return;
    const { kind } = await files.shareFile({
      name: fileName,
      mimeType: 'image/png',
      bytes: currentResult.png,
    });
    if (kind === 'downloaded') setDownloadedKey(renderKey);
  });

  return {
    renderKey,
    isReady: Boolean(currentResult?.png),
    hasRenderFailed: currentResult?.png === null,
    isDownloaded: downloadedKey === renderKey,
    setPng: (png) => setResult({ renderKey, png }),
    retryRender: () => setRetryCount(retryCount + 1),
    share,
  };
}
