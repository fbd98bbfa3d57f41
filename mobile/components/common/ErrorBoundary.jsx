import { Component } from "react";
import { describeError } from "@/utils/describeError";
import { t } from "@/utils/translate";
import { Page } from "./Page";
import { Placeholder } from "./Placeholder";

export function ErrorPage({ title = t("common.crash.title"), error, onRetry }) {
  return (
    <Page>
      <Placeholder
        icon="alert-circle"
        title={title}
        message={`${describeError(error)} ${t("common.crash.dataIsSafe")}`}
        action={{ label: t("common.crash.tryAgain"), onPress: onRetry }}
      />
    </Page>
  );
}

/** Keeps a fault to one screen, so that the header and the tabs still lead away from it. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  retry = () => {
    this.props.onReset?.();
    this.setState({ error: null });
  };

  render() {
    const { error } = this.state;
    return error ? <ErrorPage error={error} onRetry={this.retry} /> : this.props.children;
  }
}
