import common from "./common.json";

import onboarding from "./onboarding.json";

import pets from "./pets.json";

import pro from "./pro.json";

import today from "./today.json";

export default {
  common,

  onboarding,

  pets,

  pro,

  today,
};
