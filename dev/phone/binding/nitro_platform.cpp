// The functions that Nitro expects from each platform.
#include <NitroModules/NitroLogger.hpp>
#include <NitroModules/ThreadUtils.hpp>
#include <iostream>

namespace margelo::nitro {

void Logger::nativeLog(LogLevel, const char* tag, const std::string& message) {
  std::cerr << tag << ": " << message << '\n';
}

std::string ThreadUtils::getThreadName() { return "test"; }

void ThreadUtils::setThreadName(const std::string&) {}

bool ThreadUtils::isUIThread() { return false; }

std::shared_ptr<Dispatcher> ThreadUtils::createUIThreadDispatcher() { return nullptr; }

}  // namespace margelo::nitro
