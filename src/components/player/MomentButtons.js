import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MOMENTS } from "../../../rules/measurementList";
import { classes } from "../../utils/classes";
import { useWords } from "../../utils/useWords";
import AppText from "../AppText";
import Touchable from "../Touchable";
import { useRestingMoment } from "./useRestingMoment";

/** A button for each moment. One that was not found calls `onPlace`, if given, so that the user can mark it. */
export default function MomentButtons({ clip, playhead, onPlace }) {
  const { t } = useTranslation();
  const words = useWords();
  const resting = useRestingMoment(playhead, clip);
  return (
    <View className="flex-row gap-2">
      {MOMENTS.map((type) => {
        const event = clip.events.find((candidate) => candidate.type === type);
        return (
          <Touchable
            key={type}
            aria-label={event ? words.moment(type) : `${words.moment(type)}: ${t("detail.notFound")}`}
            disabled={!event && !onPlace}
            className={classes(
              "flex-1 items-center rounded-control border px-1",
              event ? "border-transparent bg-white/15" : "border-dashed border-white/40",
              resting === type && "bg-white",
            )}
            onPress={() => (event ? playhead.seek(event.frameIndex) : onPlace(type))}
          >
            <AppText variant="label" className={classes("text-center", resting === type ? "text-night" : "text-white")}>
              {words.shortMoment(type)}
            </AppText>
            {!event && (
              <AppText variant="micro" className="text-night-text">
                {t("detail.notFound")}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
