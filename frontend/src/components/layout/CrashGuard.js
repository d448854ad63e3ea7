import { Component } from "react";

import Button from "../ui/Button";
import Notice from "../ui/Notice";
import Header from "./Header";
import Screen from "./Screen";

/** Keeps a fault in one screen from taking the whole app with it. */
export default class CrashGuard extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    const { children, navigation } = this.props;
    if (!this.state.hasFailed) return children;
    return (
      <Screen
        header={<Header title="Sorry" onBack={navigation.canGoBack() && navigation.goBack} />}
      >
        <Notice tone="danger" message="This screen could not be shown. Nothing you saved is lost.">
          <Button
            variant="link"
            label="Retry"
            onPress={() => this.setState({ hasFailed: false })}
          />
        </Notice>
      </Screen>
    );
  }
}
