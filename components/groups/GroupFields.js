import { splitGraphemes } from "unicode-segmenter/grapheme";
import { GROUP_EMOJI } from "../../constants/groupEmoji";
import { Chips } from "../ui/Chip";
import { ChoiceField, TextField } from "../ui/Field";
import { Input } from "../ui/Input";

const OPTIONS = GROUP_EMOJI.map((emoji) => ({ value: emoji, title: emoji }));

function EmojiChoice({ label, value, onChange }) {
  // The last one typed replaces the one before.
  const type = (text) =>
    onChange([...splitGraphemes(text.trim())].pop() ?? GROUP_EMOJI[0]);
  return (
    <>
      <Chips
        label={label}
        options={OPTIONS}
        value={value}
        onChange={onChange}
        kind="lead"
      />
      <Input
        label="Another emoji"
        placeholder="Or type any emoji"
        value={GROUP_EMOJI.includes(value) ? "" : value}
        onChangeText={type}
      />
    </>
  );
}

export function GroupFields({ form }) {
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Group name"
        placeholder="Flat 3B, The Parkers, Design team…"
        autoFocus
      />
      <ChoiceField form={form} name="emoji" label="Emoji" as={EmojiChoice} />
    </>
  );
}
