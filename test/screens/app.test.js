// One file for all the stories, because each test file loads the whole app afresh.
import "./stories/signIn";
import "./stories/today";
import "./stories/editor";
import "./stories/groups";
import "./stories/edges";
import "./stories/offline";
import "./stories/keptData";
import "./stories/push";
import "./stories/crashes";
import "./stories/redraws";
