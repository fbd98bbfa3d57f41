import common from "./common.json";
import connection from "./connection.json";
import history from "./history.json";
import household from "./household.json";
import households from "./households.json";
import joining from "./joining.json";
import medications from "./medications.json";
import onboarding from "./onboarding.json";
import scanning from "./scanning.json";
import pets from "./pets.json";
import pro from "./pro.json";
import reminders from "./reminders.json";
import settings from "./settings.json";
import today from "./today.json";
import widget from "./widget.json";

export default {
  common,
  connection,
  history,
  household,
  households,
  joining,
  medications,
  onboarding,
  scanning,
  pets,
  pro,
  reminders,
  settings,
  today,
  widget,
};
