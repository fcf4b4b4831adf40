#include "codecs/child_process.hpp"

#include <fcntl.h>
#include <spawn.h>
#include <sys/wait.h>
#include <unistd.h>

#include <array>
#include <cerrno>
#include <csignal>
#include <mutex>
#include <system_error>

#include "core/error.hpp"

extern char** environ;

namespace cyclora {

ChildProcess::ChildProcess(std::vector<std::string> arguments) {
  std::vector<char*> argumentPointers;
  for (std::string& argument : arguments) argumentPointers.push_back(argument.data());
  argumentPointers.push_back(nullptr);

  // A process that another thread started meanwhile would inherit the pipe and keep it open.
  static std::mutex spawnMutex;
  const std::lock_guard lock(spawnMutex);
  std::array<int, 2> descriptors{};
  if (pipe(descriptors.data()) != 0) throw std::system_error(errno, std::generic_category(), "pipe");
  for (const int descriptor : descriptors) fcntl(descriptor, F_SETFD, FD_CLOEXEC);

  posix_spawn_file_actions_t actions;
  posix_spawn_file_actions_init(&actions);
  posix_spawn_file_actions_addopen(&actions, STDIN_FILENO, "/dev/null", O_RDONLY, 0);
  posix_spawn_file_actions_adddup2(&actions, descriptors[1], STDOUT_FILENO);
  const int errorNumber =
      posix_spawnp(&processId_, argumentPointers[0], &actions, nullptr, argumentPointers.data(), environ);
  posix_spawn_file_actions_destroy(&actions);
  close(descriptors[1]);
  outputDescriptor_ = descriptors[0];
  if (errorNumber != 0) {
    close(outputDescriptor_);
    throw EngineError(ErrorCode::Internal,
                      "cannot start " + arguments[0] + ": " + std::generic_category().message(errorNumber));
  }
}

ChildProcess::~ChildProcess() {
  if (processId_ != 0) kill(processId_, SIGKILL);
  waitForExit();
  close(outputDescriptor_);
}

std::size_t ChildProcess::readOutput(std::span<std::uint8_t> output) {
  std::size_t totalCount = 0;
  while (totalCount < output.size()) {
    const ssize_t byteCount = read(outputDescriptor_, &output[totalCount], output.size() - totalCount);
    if (byteCount < 0 && errno == EINTR) continue;
    if (byteCount <= 0) break;
    totalCount += byteCount;
  }
  return totalCount;
}

bool ChildProcess::waitForExit() {
  while (processId_ != 0) {
    if (waitpid(processId_, &exitStatus_, 0) >= 0 || errno != EINTR) processId_ = 0;
  }
  return exitStatus_ == 0;
}

}  // namespace cyclora
