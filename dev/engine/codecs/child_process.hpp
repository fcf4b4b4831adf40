#pragma once

#include <sys/types.h>

#include <cstdint>
#include <span>
#include <string>
#include <vector>

namespace cyclora {

// Runs a program from PATH without a shell and reads its standard output. Destruction kills it.
class ChildProcess {
 public:
  explicit ChildProcess(std::vector<std::string> arguments);
  ~ChildProcess();
  ChildProcess(const ChildProcess&) = delete;
  ChildProcess& operator=(const ChildProcess&) = delete;

  // Returns the byte count, which is less than the size of `output` only at the end of the output.
  std::size_t readOutput(std::span<std::uint8_t> output);
  // Returns true if the exit status is 0.
  bool waitForExit();

 private:
  pid_t processId_ = 0;
  int outputDescriptor_ = -1;
  int exitStatus_ = 0;
};

}  // namespace cyclora
