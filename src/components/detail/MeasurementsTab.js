import { useTranslation } from "react-i18next";
import { coverageOf } from "../../utils/measurementLook";
import { useWords } from "../../utils/useWords";
import GroupCards from "../analysis/GroupCards";
import AppText from "../AppText";
import AngleChart from "./AngleChart";
import MeasurementRow from "./MeasurementRow";

export default function MeasurementsTab({ analysis, onShow }) {
  const { t } = useTranslation();
  const words = useWords();
  const { measurements, clips, arm } = analysis;

  const showing = ({ clipIndex, frameIndex, code }) =>
    frameIndex !== null && clips[clipIndex]?.overlayUrl
      ? () => onShow({ clipIndex, frame: frameIndex, code })
      : undefined;

  return (
    <>
      <AngleChart clips={clips} />
      <AppText variant="caption" className="px-1">
        {`${words.arm(arm)} · ${t("analysis.measured", coverageOf(analysis))} ${t("detail.readingNote")}`}
      </AppText>
      <GroupCards rows={measurements} renderRow={(row) => <MeasurementRow row={row} onPress={showing(row)} />} />
    </>
  );
}
