import { onlineManager } from "@tanstack/react-query";
import { render, screen } from "@testing-library/react";
import { beforeEach, expect, it } from "vitest";
import { Button } from "./button";

beforeEach(() => {
  onlineManager.setOnline(true);
});

it("is disabled while its request is pending", () => {
  render(<Button isLoading>Save</Button>);

  expect(screen.getByRole("button")).toBeDisabled();
});

it("is disabled offline when it sends a request", () => {
  onlineManager.setOnline(false);

  render(<Button isLoading={false}>Save</Button>);

  expect(screen.getByRole("button")).toBeDisabled();
});

it("stays enabled offline when it sends no request", () => {
  onlineManager.setOnline(false);

  render(<Button>Cancel</Button>);

  expect(screen.getByRole("button")).toBeEnabled();
});
