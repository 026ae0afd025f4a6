import {Component} from 'react';
import {Button} from '../../common/controls/Button.js';
import {EmptyState} from '../../common/display/EmptyState.js';
import {Form} from '../../common/layout/Form.js';

/** When a screen throws, offers a way back. The store sits above it, so nothing saved is lost. */
export class CrashBoundary extends Component {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Form>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen went wrong"
          message="Everything that you saved is safe.">
          <Button label="Back to the start" onPress={() => this.setState({crashed: false})} />
        </EmptyState>
      </Form>
    );
  }
}
