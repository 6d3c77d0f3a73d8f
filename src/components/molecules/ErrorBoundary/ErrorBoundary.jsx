import { Component } from "react";

import ErrorState from "../ErrorState/ErrorState";

/** Replaces a crashed subtree with a message. Retry mounts the subtree again. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    const handleRetry = () => this.setState({ hasError: false });
    return <ErrorState error={{ code: "render_failed" }} onRetry={handleRetry} />;
  }
}
