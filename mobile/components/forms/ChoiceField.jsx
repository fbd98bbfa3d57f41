import { Choice } from "@/components/common/Chips";

export const ChoiceField = ({ field, ...props }) => (
  <Choice value={field.state.value} onChange={field.handleChange} {...props} />
);
