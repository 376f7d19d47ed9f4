// Hermes provides this function, but React Native's types do not declare it.
declare function btoa(data: string): string;
