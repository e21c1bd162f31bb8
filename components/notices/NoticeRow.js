import { router } from "expo-router";
import { View } from "react-native";
import { themedStyles } from "../../context/palette";
import { corners, step } from "../../design/sizes";
import { moment } from "../../rules/wording/dates";
import { dotted } from "../../rules/wording/numbers";
import { noticePath } from "../../services/links";
import { Emblem } from "../ui/Avatar";
import { Row } from "../ui/Row";

export function NoticeRow({ notice, isNew }) {
  const styles = useStyles();
  return (
    <Row
      title={notice.message}
      caption={dotted(notice.groupName, moment(notice.createdAt))}
      leading={<Emblem emoji={notice.groupEmoji} />}
      trailing={
        isNew ? (
          <View role="img" aria-label="New" style={[styles.dot, styles.new]} />
        ) : (
          <View style={styles.dot} />
        )
      }
      onPress={() => router.navigate(noticePath(notice))}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  dot: { borderRadius: corners.round, height: step(2), width: step(2) },
  new: { backgroundColor: palette.ink },
}));
