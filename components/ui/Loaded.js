import { View } from "react-native";
import { themedStyles } from "../../context/palette";
import { ROW_HEIGHT, column, corners, step } from "../../design/sizes";
import { refusal } from "../../rules/refusals";
import { BackToToday } from "./BackToToday";
import { Button } from "./Button";
import { Down } from "./Flow";
import { StatusView } from "./StatusView";
import { Text } from "./Text";

// Stands in for a query, where the app knows by itself that there is nothing to load.
export const NOT_FOUND = { error: refusal("not_found") };

function Skeleton() {
  const styles = useStyles();
  return (
    <Down
      accessible
      role="progressbar"
      aria-label="Loading"
      gap={2}
      style={styles.skeleton}
    >
      {[1, 0.75, 0.5, 0.25].map((opacity) => (
        <View key={opacity} style={[styles.bar, { opacity }]} />
      ))}
    </Down>
  );
}

function ReadFailure({ query }) {
  const { error, isFetching, refetch } = query;
  if (error.status === 404 || error.status === 400) {
    return (
      <StatusView icon="lost" title="Not found" message={error.message}>
        <BackToToday />
      </StatusView>
    );
  }
  if (error.code === "offline") {
    return (
      <StatusView
        icon="offline"
        title="Not on this device yet"
        message="This will load as soon as you're back online."
      />
    );
  }
  return (
    <StatusView
      icon="alert"
      title="Couldn't load this"
      message="Something went wrong on our side."
    >
      <Button
        title="Retry"
        kind="secondary"
        pending={isFetching}
        onPress={refetch}
      />
    </StatusView>
  );
}

// Calls `children` with a query's data, however old; until there is some, shows why not.
// `compact` is for one part of a screen.
export function Loaded({ query, compact, children }) {
  if (query.data !== undefined) return children(query.data);
  if (compact)
    return (
      <Text tone="inkSoft">
        {query.error ? "This can't be loaded right now." : "Loading…"}
      </Text>
    );
  return query.error ? <ReadFailure query={query} /> : <Skeleton />;
}

const useStyles = themedStyles((palette) => ({
  skeleton: { ...column, paddingTop: step(2) },
  bar: {
    backgroundColor: palette.well,
    borderRadius: corners.card,
    height: ROW_HEIGHT,
  },
}));
