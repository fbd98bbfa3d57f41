import { parseLabel } from "@pet-feeding-log/rules/labels/parseLabel";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { Notice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { DownloadProgress } from "@/components/scanning/DownloadProgress";
import { Viewfinder } from "@/components/scanning/Viewfinder";
import { readText } from "@/platform/textReader";
import { t } from "@/utils/translate";

/** Takes a picture on a tap, and calls `onRead` if it says anything about a food. */
export function LabelCamera({ onRead, manualEntry }) {
  const camera = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [progress, setProgress] = useState(1);
  const reading = useRef(null);
  useEffect(() => () => reading.current?.abort(), []);

  const { mutate, isIdle, isPending, error } = useMutation({
    async mutationFn() {
      reading.current = new AbortController();
      const { signal } = reading.current;
      const { uri } = await camera.current.takePictureAsync({ shutterSound: false });
      return parseLabel(await readText(uri, { onProgress: setProgress, signal }));
    },
  });
  const problem = error?.name === "ReaderError" ? "readerMissing" : "unreadable";

  const footer = (
    <>
      {isPending && progress < 1 && <DownloadProgress progress={progress} />}
      <Button
        label={t(isPending ? "scanning.label.reading" : "scanning.label.read")}
        icon="camera"
        busy={isPending}
        disabled={!isReady}
        onPress={() => mutate(undefined, { onSuccess: (label) => label && onRead(label) })}
      />
      <Button kind="plain" {...manualEntry} />
    </>
  );

  return (
    <Page footer={footer}>
      {!isIdle && !isPending && (
        <Notice icon="alert-circle" tone="attention" title={t(`scanning.label.${problem}`)} />
      )}
      <Viewfinder ref={camera} label={t("scanning.label.title")} onReady={() => setIsReady(true)} />
      <Text variant="caption" tone="secondary" centered>
        {t("scanning.label.aim")}
      </Text>
    </Page>
  );
}
