import { t } from "i18next";
import { Component } from "react";
import { reportCrash } from "../../services/crashReports.js";
import { Button } from "../Button.js";
import { EmptyNotice } from "../EmptyNotice.js";

export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyNotice
        icon="triangle-alert"
        tone="red"
        title={t("common.crash.title")}
        text={t("common.crash.text")}
      >
        <Button label={t("common.tryAgain")} onPress={() => this.setState({ hasCrashed: false })} />
      </EmptyNotice>
    );
  }
}
